import { documentUploadSchema } from './upload';

const file = {
  uri: 'file:///cv.pdf',
  name: 'cv.pdf',
  mimeType: 'application/pdf',
  size: 10_485_760,
};
const upload = { kind: 'resume', title: '', notes: '', file };

test('accepts an untitled resume of exactly 10 MB', () => {
  expect(documentUploadSchema.parse(upload)).toEqual(upload);
});

test.each([
  ['no file', { file: undefined }, 'file', /Choose a PDF/],
  ['an image', { file: { ...file, mimeType: 'image/png' } }, 'file', /Choose a PDF/],
  ['a file over 10 MB', { file: { ...file, size: file.size + 1 } }, 'file', /over 10 MB/],
  ['an untitled cover letter', { kind: 'cover_letter' }, 'title', /company or role/],
])('refuses %s', (_name, changes, field, message) => {
  expect(documentUploadSchema.safeParse({ ...upload, ...changes }).error?.issues).toMatchObject([
    { path: [field], message: expect.stringMatching(message) },
  ]);
});
