export const MAX_FOLDER_NAME_LENGTH = 30;

export interface Folder {
  id: string;
  name: string;
  order: number;
}
