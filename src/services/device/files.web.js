const downloadUrls = [];

export async function readFileBytes(uri) {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

export function removeTemporaryFile(uri) {
  URL.revokeObjectURL(uri);
}

export function createOutgoingFile(name, mimeType) {
  const parts = [];
  return {
    appendBytes: (bytes) => parts.push(new Blob([bytes])),

    async share() {
      const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
      downloadUrls.push(href);
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
  };
}

export function removeOutgoingFiles() {
  downloadUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
}
