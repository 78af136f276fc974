// Stand-ins for what asks the keeper something, written from the libraries' native source.
import { randomUUID } from 'node:crypto';
import { phone, type Shot } from './phone';

const picked = new Map<string, Shot>();

function cached(): string {
  const uri = `file:///cache/${randomUUID()}.jpg`;
  phone.files.set(uri, new Uint8Array(1));
  return uri;
}

async function handOver({ exif = false }) {
  const assets = phone.shots.splice(0).map((shot) => {
    const uri = cached();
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

function manipulate(uri: string) {
  let { width, height } = picked.get(uri)!;
  const context = {
    resize(size: Partial<Shot>) {
      const scale = size.width ? size.width / width : size.height! / height;
      [width, height] = [Math.round(width * scale), Math.round(height * scale)];
      return context;
    },
    renderAsync: async () => ({
      width,
      height,
      saveAsync: async () => ({ uri: cached(), width, height }),
      release() {},
    }),
    release() {},
  };
  return context;
}

export const imageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };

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
