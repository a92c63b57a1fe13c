// The exported report on a phone: a file in the cache, handed to the share sheet.
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const reportsFolder = (...inside) => new Directory(Paths.cache, 'reports', ...inside);

function deleteFolder(folder) {
  if (folder.exists) folder.delete();
}

export const reportFile = {
  async share(sessionId, name, html) {
    if (!(await Sharing.isAvailableAsync())) throw new Error('Sharing is not available on this device.');
    const folder = reportsFolder(sessionId);
    folder.create({ intermediates: true, idempotent: true });
    const file = new File(folder, name);
    file.create({ overwrite: true });
    await file.write(html);
    await Sharing.shareAsync(file.uri, { mimeType: 'text/html', UTI: 'public.html' });
  },
  remove: async (sessionId) => deleteFolder(reportsFolder(sessionId)),
  removeAll: async () => deleteFolder(reportsFolder()),
};
