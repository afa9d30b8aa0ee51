const textEncoder = new TextEncoder();

export const encodeText = (text) => textEncoder.encode(text);

export const encodeJson = (value) => encodeText(JSON.stringify(value));

export const countBytes = (chunks) => chunks.reduce((total, chunk) => total + chunk.length, 0);

export const concatenateBytes = (chunks) => {
  const bytes = new Uint8Array(countBytes(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
};
