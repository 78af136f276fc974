// Stand-ins for what asks the keeper something, written from the libraries' native source.
import { randomUUID } from 'node:crypto';
import { phone, type Shot } from './phone';

const picked = new Map<string, Shot>();

/** The file holds the name of its format. */
function cached(folder: string, format = 'original'): string {
  const uri = `file:///cache/${folder}/${randomUUID()}`;
  phone.files.set(uri, Buffer.from(format));
  return uri;
}

async function handOver({ exif = false }) {
  const assets = phone.shots.splice(0).map((shot) => {
    const uri = cached('ImagePicker');
    picked.set(uri, shot);
    return { ...shot, uri, exif: exif ? shot.exif : null };
  });
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: phone.cameraAllowed }),
  launchCameraAsync: handOver,
  launchImageLibraryAsync: handOver,
};

/** Android's providers may tell no size. Without a copy, its address is not that of a file. */
export const documentPicker = {
  async getDocumentAsync({ copyToCacheDirectory }: { copyToCacheDirectory: boolean }) {
    if (!phone.document) return { canceled: true, assets: null };
    const uri = copyToCacheDirectory ? cached('DocumentPicker') : 'content://documents/1';
    if (copyToCacheDirectory) phone.files.set(uri, phone.document.bytes);
    return { canceled: false, assets: [{ name: phone.document.name, uri }] };
  },
};

function manipulate(uri: string) {
  let { width, height } = picked.get(uri)!;
  const context = {
    resize(size: Shot) {
      ({ width, height } = size);
      return context;
    },
    renderAsync: async () => ({
      width,
      height,
      saveAsync: async ({ format }: { format: string }) => ({
        uri: cached('ImageManipulator', format),
        width,
        height,
      }),
      release() {},
    }),
    release() {},
  };
  return context;
}

export const imageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
};

export const androidDatePicker = {
  open: (options: { value: number }) =>
    new Promise((answer) => phone.dateDialogs.push({ ...options, answer })),
  dismiss: async () => true,
};

export const iosActionSheet = {
  showActionSheetWithOptions(options: { options: string[] }, choose: (index: number) => void) {
    phone.actionSheet = { options, choose };
  },
};
