import {findProblems} from '../src/rules/fields.js';

// Status and message for each code. No message repeats what a user sent.
const ERRORS = {
  bad_request: [400, 'The request is malformed'],
  unauthorized: [401, 'The access token is missing or no longer valid'],
  invalid_credentials: [401, 'The e-mail address or password is wrong'],
  invalid_refresh_token: [401, 'The sign-in has ended'],
  invalid_identity_token: [401, 'The identity token is not valid'],
  premium_required: [402, 'This needs premium'],
  wrong_password: [403, 'The current password is wrong'],
  not_found: [404, 'There is nothing here'],
  not_uploaded: [404, 'The file has not been uploaded yet'],
  email_taken: [409, 'This e-mail address already has an account'],
  row_missing: [409, 'Push the row of this file first'],
  receipt_in_use: [409, 'This purchase belongs to another account'],
  behind: [409, 'The account has changes that must be pulled first'],
  account_full: [413, 'The account has reached its limit of rows or bytes'],
  too_large: [413, 'The request is too large'],
  unsupported_media_type: [415, 'This content type is not accepted here'],
  invalid_item: [422, 'The item is malformed'],
  unknown_table: [422, 'This server does not know the table'],
  unknown_field: [422, 'This server does not know one of the fields'],
  invalid_field: [422, 'A field is not valid'],
  size_mismatch: [422, 'The length of the file differs from its sizeBytes'],
  invalid_receipt: [422, 'The receipt is not valid'],
  older_app: [426, 'This app is too old for this server: upgrade it'],
  rate_limited: [429, 'There were too many attempts'],
  internal: [500, 'The server failed'],
  not_configured: [501, 'This server is not set up for that'],
  unavailable: [503, 'The server cannot do that right now'],
};

const REASONS = {
  required: 'is empty',
  too_long: 'is too long',
  too_short: 'is too short',
};

// A refusal that a client is meant to see.
export class ApiError extends Error {
  constructor(code, {message = ERRORS[code][1], field} = {}) {
    super(message);
    this.statusCode = ERRORS[code][0];
    this.body = {error: {code, message, field}};
  }
}

// A mistake that whoever runs the server can mend; printed without a stack.
export class OperatorError extends Error {}

// The refusal for a value that breaks a field rule, or null.
export function findFieldError(schema, value) {
  const problems = findProblems(schema, value);
  if (problems.length === 0) {
    return null;
  }
  const unknown = problems.find(({reason}) => reason === 'unknown_field');
  if (unknown) {
    return new ApiError('unknown_field', {field: unknown.field});
  }
  const [{field, reason}] = problems;
  const message = `${field} ${REASONS[reason] ?? 'is not valid'}`;
  return new ApiError('invalid_field', {message, field});
}

export function parseRequest(schema, value) {
  const {success, data} = schema.safeParse(value);
  if (!success) {
    throw new ApiError('bad_request');
  }
  return data;
}
