// The path climbs out and back in so that it is also right from server/dist, where the compiled server runs.
export const MIGRATIONS_FOLDER = new URL('../migrations/', import.meta.url);
