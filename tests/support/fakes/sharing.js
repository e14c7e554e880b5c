import { onPhoneReset, phone } from '../phone';

onPhoneReset(() => ({ sharedFiles: [] }));

export async function shareAsync(uri, { mimeType }) {
  phone.sharedFiles.push({ name: uri.split('/').at(-1), mimeType, content: phone.files.get(uri) });
}
