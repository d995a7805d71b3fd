import { newsApi } from '@mohar/domain/news/contract';
import type { Person } from './client';

export const SAMPLE_POST = {
  title: 'Five checks before you name your brand',
  summary: 'A few minutes of searching can save a year of objections.',
  bodyHtml: '<p>Start with the register.</p><h2>Say it aloud</h2><p>Marks that sound alike can conflict.</p>',
};

export function writePost(admin: Person, changes: object = {}) {
  return admin.call(newsApi.write, { body: { ...SAMPLE_POST, ...changes } });
}
