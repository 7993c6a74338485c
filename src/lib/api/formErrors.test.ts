import { ApiError } from './errors';
import { applyServerErrors } from './formErrors';

function createFieldError(field: string) {
  return new ApiError(422, {
    code: 'taken',
    detail: 'technical',
    fields: [{ field, detail: 'technical' }],
  });
}

function collectFormErrors(error: ApiError) {
  const form = { getValues: jest.fn().mockReturnValue({ title: '' }), setError: jest.fn() };
  applyServerErrors(form, error, { taken: 'Already in use' });
  return form.setError.mock.calls.map(([name, { message }]) => [name, message]);
}

test('a 422 is shown on the field that it names', () => {
  expect(collectFormErrors(createFieldError('title'))).toEqual([['title', 'Already in use']]);
});

test('a 422 for a field that the form lacks is shown on the form', () => {
  expect(collectFormErrors(createFieldError('hostId'))).toEqual([['root', 'Already in use']]);
});
