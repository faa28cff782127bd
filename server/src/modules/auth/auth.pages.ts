import { Eta } from 'eta';
import type { ErrorRequestHandler, Response } from 'express';
import { VIEWS_DIRECTORY } from '../../config/paths.js';
import { convertToApiError } from '../../errors/convert-error.js';
import type { ErrorCode } from '../../errors/error.schemas.js';
import { setErrorStatus } from '../../middleware/error-handlers.js';
import { MIN_PASSWORD_LENGTH, retainedValuesSchema } from './auth.schemas.js';

const templates = new Eta({ views: VIEWS_DIRECTORY, cache: true });

export type FormName = 'sign-up' | 'sign-in' | 'recover';

export interface FormFailure {
  errorCode: ErrorCode;
  formError?: string;
  fieldErrors?: Partial<Record<string, string[]>>;
}

interface RecoveryCodePage {
  formName: FormName;
  recoveryCode: string;
  continueUrl: string;
}

export function sendFormPage(response: Response, formName: FormName, failure?: FormFailure): void {
  if (failure) setErrorStatus(response, failure.errorCode);

  const { authorization } = response.locals;
  const page = templates.render(formName, {
    formName,
    authorization,
    authorizationQuery: new URLSearchParams(authorization).toString(),
    minPasswordLength: MIN_PASSWORD_LENGTH,
    values: retainedValuesSchema.parse(response.req.body),
    formError: failure?.formError,
    fieldErrors: failure?.fieldErrors ?? {},
  });
  response.send(page);
}

export function sendRecoveryCodePage(response: Response, page: RecoveryCodePage): void {
  response.send(templates.render('recovery-code', page));
}

export function sendInvalidLinkPage(response: Response): void {
  setErrorStatus(response, 'invalid_request');
  response.send(templates.render('invalid-link', {}));
}

/** Shows an error above the form, which keeps what was typed, or on its own page if the form was unreadable. */
export function sendErrorPage(formName: FormName): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const errorCode = convertToApiError(error).code;
    const formError = describeError(errorCode, response);

    if (response.locals.authorization) {
      sendFormPage(response, formName, { errorCode, formError });
    } else {
      setErrorStatus(response, errorCode);
      response.send(templates.render('unreadable-form', { formError }));
    }
  };
}

function describeError(errorCode: ErrorCode, response: Response): string {
  if (errorCode === 'payload_too_large') return 'One of the fields is too long.';
  if (errorCode !== 'rate_limited') return 'Something went wrong. Try again in a moment.';

  const minuteCount = Math.ceil(Number(response.get('Retry-After')) / 60);
  return `Too many attempts. Try again in ${minuteCount > 1 ? `${minuteCount} minutes` : 'a minute'}.`;
}
