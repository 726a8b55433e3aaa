export const sharingStrings = {
  sharing: {
    title: 'Share report',
    pdf: 'Share as PDF',
    image: 'Share as image',
    preview: 'Preview of the summary image',
  },
};
