export { DocumentImage } from './DocumentImage';
export { DocumentRow } from './DocumentRow';
export { DocumentRows } from './DocumentRows';
export { DropZone } from './DropZone';
export { FileIcon } from './FileIcon';
export { FileSourceSheet } from './FileSourceSheet';
export { UploadCard } from './UploadCard';
export { UploadRow } from './UploadRow';
