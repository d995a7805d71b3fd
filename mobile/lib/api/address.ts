import { Platform } from 'react-native';

export function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' && window.location.origin);
  if (!address) throw new Error("Build the app with EXPO_PUBLIC_API_URL set to the server's address");
  return address.replace(/\/$/, '');
}

/** The server gives its own files and pages as paths, since it may be known by several names. */
export function absoluteUrl(path: string): string {
  return path.startsWith('/') ? `${serverAddress()}${path}` : path;
}
