export * from '../shell/deskKit';
