import type { ErrorRequestHandler, RequestHandler, Response } from 'express';
import { ApiError, STATUS_BY_ERROR_CODE } from '../errors/api-error.js';
import { convertToApiError } from '../errors/convert-error.js';
import type { ErrorCode, ErrorResponse } from '../errors/error.schemas.js';

export function setErrorStatus(response: Response, errorCode: ErrorCode): void {
  response.locals.errorCode = errorCode;
  response.status(STATUS_BY_ERROR_CODE[errorCode]);
}

export const rejectUnknownRoute: RequestHandler = () => {
  throw new ApiError('not_found', 'No route matches the request method and path.');
};

// Never calls next: Express's default handler prints the error, which can hold request text.
export const sendErrorResponse: ErrorRequestHandler = (error, _request, response, _next) => {
  const { code, message } = convertToApiError(error);
  setErrorStatus(response, code);
  response.json({ error: { code, message } } satisfies ErrorResponse);
};
