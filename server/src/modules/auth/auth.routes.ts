import { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import { parseFormBody } from '../../middleware/body-parsers.js';
import type { Guards } from '../../middleware/guards.js';
import type { SessionService } from '../session/session.service.js';
import { limitFailuresPerEmail, requireAuthorizationRequest } from './auth.middleware.js';
import {
  sendErrorPage,
  sendFormPage,
  sendRecoveryCodePage,
  type FormFailure,
  type FormName,
} from './auth.pages.js';
import {
  recoverFormSchema,
  signInFormSchema,
  signUpFormSchema,
  type AuthorizationRequest,
} from './auth.schemas.js';
import type { AuthResult, AuthService } from './auth.service.js';

interface HostedForm<Values> {
  name: FormName;
  schema: z.ZodType<Values>;
  submitValues(values: Values): Promise<AuthResult | null>;
  /** Shown when `submitValues` resolves to `null`. */
  rejection: FormFailure;
}

export function createAuthRouter(
  authService: AuthService,
  sessionService: SessionService,
  guards: Guards,
  redirectUris: string[],
): Router {
  const router = Router();
  const pageGuards = [requireAuthorizationRequest(redirectUris), guards.ipAddressRateLimit];

  function mountForm<Values>(form: HostedForm<Values>): void {
    const path = `/auth/${form.name}`;
    router.get(path, ...pageGuards, (_request, response) => sendFormPage(response, form.name));
    router.post(path, parseFormBody, ...pageGuards, limitFailuresPerEmail(), handleSubmission(form));
    router.use(path, sendErrorPage(form.name));
  }

  function handleSubmission<Values>(form: HostedForm<Values>): RequestHandler {
    return async (request, response) => {
      const values = form.schema.safeParse(request.body);
      if (!values.success) {
        const { fieldErrors } = z.flattenError(values.error);
        sendFormPage(response, form.name, { errorCode: 'invalid_request', fieldErrors });
        return;
      }

      const result = await form.submitValues(values.data);
      if (!result) {
        sendFormPage(response, form.name, form.rejection);
        return;
      }

      const { userId, recoveryCode } = result;
      const continueUrl = createContinueUrl(userId, response.locals.authorization);
      if (recoveryCode) sendRecoveryCodePage(response, { formName: form.name, recoveryCode, continueUrl });
      else response.redirect(303, continueUrl);
    };
  }

  function createContinueUrl(userId: string, authorization: AuthorizationRequest): string {
    const url = new URL(authorization.redirect_uri);
    url.searchParams.set(
      'code',
      sessionService.createAuthorizationCode(userId, authorization.code_challenge),
    );
    url.searchParams.set('state', authorization.state);
    return url.href;
  }

  mountForm({
    name: 'sign-up',
    schema: signUpFormSchema,
    submitValues: (values) => authService.signUp(values),
    rejection: {
      errorCode: 'invalid_request',
      fieldErrors: { email: ['This email already has an account. Sign in instead.'] },
    },
  });
  mountForm({
    name: 'sign-in',
    schema: signInFormSchema,
    submitValues: (values) => authService.signIn(values),
    rejection: { errorCode: 'unauthorized', formError: 'That email and password don’t match.' },
  });
  mountForm({
    name: 'recover',
    schema: recoverFormSchema,
    submitValues: (values) => authService.recoverAccount(values),
    rejection: { errorCode: 'unauthorized', formError: 'That email and recovery code don’t match.' },
  });

  return router;
}
