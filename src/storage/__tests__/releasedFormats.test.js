import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openDevice } from '../../../test/support/device';
import { memoryFolder } from '../../../test/support/memoryFolder';
import { exportRecords } from '../../store/exportRecords';
import { selectStored } from '../../store/records';

// Each fixture is an account's files as a release wrote them. Add one for a new format; never edit one.
const FIXTURES = join(__dirname, 'fixtures');

test.each(readdirSync(FIXTURES))('%s opens whole', async (name) => {
    const { files, records, local, dirtyCount } = JSON.parse(readFileSync(join(FIXTURES, name), 'utf8'));
    const device = await openDevice({ folder: memoryFolder(new Map(Object.entries(files))) });
    expect(device.dirty()).toHaveLength(dirtyCount);
    expect(device.getState().local).toEqual(local);
    expect((await device.dispatch(exportRecords())).records).toMatchObject(records);
    // An edit must look for each record in the file where it really is.
    for (const [entity, list] of Object.entries(records))
        for (const record of list)
            expect(selectStored(device.getState(), entity, record)).toMatchObject(record);
});
