import { typedField } from './typed-field';

const ADDRESS = /^(?:(https?):\/\/)?(\[[\da-f:]+\]|[^\s/:?#@]+)(:\d{1,5})?((?:\/[^\s/?#]+)*)\/*$/i;
const ON_HOME_NETWORK =
  /^([^.:]+|.+\.(local|lan)|(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+)$/;

/** Without a scheme, only a server on the home network is spoken to in plain HTTP. */
export const serverAddressField = typedField<string>((typed) => {
  const [, scheme, name, port = '', path = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (!name) return { problem: 'Server must be an address, such as bonsai.example.com' };
  const host = name.toLowerCase();
  const protocol = scheme?.toLowerCase() ?? (ON_HOME_NETWORK.test(host) ? 'http' : 'https');
  return { value: `${protocol}://${host}${port}${path}` };
});
