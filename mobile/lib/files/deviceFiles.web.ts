import type { PickedFile } from './pickedFile';

// A desktop browser answers a request for the camera with its file dialog.
export const HAS_CAMERA = navigator.maxTouchPoints > 0;

async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await blobAt(uri)).arrayBuffer());
}

export async function sizeOf(uri: string): Promise<number> {
  return (await blobAt(uri)).size;
}

export async function formPartOf({ uri, name, mime }: PickedFile): Promise<Blob> {
  return new File([await blobAt(uri)], name, { type: mime });
}

export async function withAddress<Result>(
  bytes: Uint8Array<ArrayBuffer>,
  send: (uri: string) => Promise<Result>,
): Promise<Result> {
  const uri = URL.createObjectURL(new Blob([bytes]));
  return send(uri).finally(() => URL.revokeObjectURL(uri));
}

/** A browser keeps no photo past its page. */
export function photosSince(_time: number): string[] {
  return [];
}

/** The app makes no copies in a browser. */
export function eraseFileCopies(): void {}
