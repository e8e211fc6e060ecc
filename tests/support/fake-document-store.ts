/** Replaces lib/device/document-store. `copies` holds `<userId>/<mediaId>` keys. */
export const copies = new Set<string>();

function openFile(uri) {
  return { uri, mime: "application/pdf", close: () => undefined };
}

export const documentStore = {
  async listCopies(userId) {
    return [...copies].filter((key) => key.startsWith(userId)).map((key) => key.split("/")[1]);
  },
  saveCopy: async (userId, mediaId) => void copies.add(`${userId}/${mediaId}`),
  deleteCopy: async (userId, mediaId) => void copies.delete(`${userId}/${mediaId}`),
  async deleteOtherUsersCopies(userId) {
    for (const key of copies) if (!key.startsWith(`${userId}/`)) copies.delete(key);
  },
  async openCopy(userId, mediaId) {
    return copies.has(`${userId}/${mediaId}`) ? openFile(`file:///${mediaId}`) : null;
  },
  openLocalFile: async (uri) => openFile(uri),
  openRemoteFile: async (_userId, { url }) => openFile(url),
};
