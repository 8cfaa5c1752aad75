const app = require('../app.config');

module.exports = { ...app, slug: `${app.slug}-dev` };
