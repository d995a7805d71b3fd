export const COPY_LOOK = { icon: 'shield-outline', tone: 'pink' } as const;
