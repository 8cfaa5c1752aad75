import { ENTITIES } from '../../config/entities';
import { fieldProblem, problemsOf } from '../records/fields';

const tidySlide = ({ title, bullets }) => ({ title, bullets: bullets.filter((bullet) => bullet.trim()) });

export const tidyMaterial = (material) => ({ ...material, slides: material.slides?.map(tidySlide) });

export const slideProblem = (slide) => fieldProblem(ENTITIES.materials.fields.slides.item, tidySlide(slide));

export const materialProblems = (material) => problemsOf('materials', tidyMaterial(material));
