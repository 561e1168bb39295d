/** Photo locations, relative to the document directory. */

export const PHOTO_ROOT_DIRECTORY = 'photos';

export function getProjectPhotoDirectory(projectId: string): string {
  return `${PHOTO_ROOT_DIRECTORY}/${projectId}`;
}

export function getPhotoPath(projectId: string, photoId: string): string {
  return `${getProjectPhotoDirectory(projectId)}/${photoId}.jpg`;
}
