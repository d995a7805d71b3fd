/* eslint-disable @typescript-eslint/no-require-imports -- the kit must be filled before the desk's modules run */
import type * as DeskKit from '@/components/shell/deskKit';

export function openDesk(kit: typeof DeskKit): typeof import('./DeskApp') {
  Object.assign(require('@/components/desk/kit'), kit);
  return require('./DeskApp');
}
