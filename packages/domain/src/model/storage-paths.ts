import * as v from 'valibot';
import { idField, type Field } from './fields';

const FILES = '/files/';
const NOT_A_PATH = `A storage path is ${FILES} and a UUID`;

export const storagePathOf = (fileId: string): string => FILES + fileId;
export const fileIdOf = (storagePath: string): string => storagePath.slice(FILES.length);

export const storagePathField: Field<string> = v.pipe(
  v.string(NOT_A_PATH),
  v.check((path) => path.startsWith(FILES) && v.is(idField, fileIdOf(path)), NOT_A_PATH),
);
