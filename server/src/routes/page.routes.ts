import { codeRequestSchema, codeVerificationSchema } from '@bendline/core/schemas/auth';
import express, { Router, type Request, type Response } from 'express';
import * as z from 'zod';
import { handleFailure } from '../middleware/error-handler';
import { COMMUNITY_RULES_PAGE } from '../pages/community-rules.page';
import { ACCOUNT_DELETED_PAGE, createCodeStep, createEmailStep } from '../pages/delete-account.page';
import { renderPage, type PageContent } from '../pages/page-layout';
import { PRIVACY_PAGE } from '../pages/privacy.page';
import type { ServerParts } from '../server-parts';
import { deleteAccountByCode } from '../services/account.service';
import { sendCode } from '../services/sign-in-code.service';

/** The form as typed. Only the second step has a `code`. */
const deletionFormSchema = z.object({ email: z.string(), code: z.string().optional() }).catch({ email: '' });

export function createPageRouter(parts: ServerParts): Router {
  function sendPage(response: Response, content: PageContent) {
    response.send(renderPage(parts.settings, content));
  }

  async function submitDeletionForm(request: Request, response: Response) {
    const form = deletionFormSchema.parse(request.body);
    const isEmailStep = form.code === undefined;
    try {
      if (isEmailStep) {
        const { email } = codeRequestSchema.parse(form);
        await sendCode(parts, 'deleteAccount', email, request.ip);
        sendPage(response, createCodeStep(email));
      } else {
        const { email, code } = codeVerificationSchema.parse(form);
        await deleteAccountByCode(parts, email, code);
        sendPage(response, ACCOUNT_DELETED_PAGE);
      }
    } catch (error) {
      const { status, message } = handleFailure(parts.logger, error);
      const createStep = isEmailStep ? createEmailStep : createCodeStep;
      sendPage(response.status(status), createStep(form.email, message));
    }
  }

  // Strict, because the pages' relative links would break under a trailing slash.
  return Router({ strict: true })
    .get('/community-rules', (_request, response) => sendPage(response, COMMUNITY_RULES_PAGE))
    .get('/privacy', (_request, response) => sendPage(response, PRIVACY_PAGE))
    .get('/delete-account', (_request, response) => sendPage(response, createEmailStep('')))
    .post('/delete-account', express.urlencoded({ limit: '4kb' }), submitDeletionForm);
}
