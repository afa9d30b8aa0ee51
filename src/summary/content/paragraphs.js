export const removeEmptyParagraphs = (paragraphs) => paragraphs.filter(({ text }) => text);
