// The exported report in a browser: a download. No copy is kept, so there is none to remove.

export const reportFile = {
  async share(sessionId, name, html) {
    const href = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
  },
  async remove() {},
  async removeAll() {},
};
