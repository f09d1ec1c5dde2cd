import { LINK_PATHS } from '@lanyard/domain/links';
import { matchLanguage } from '@lanyard/domain/matchLanguage';
import { isSiteCode, normaliseCode } from '@lanyard/domain/siteCode';
import { Router, type ErrorRequestHandler, type Request } from 'express';
import { getPackageFilePath } from '../assets';
import type { Context } from '../core/context';
import { logError } from '../core/errors';
import { resolveLanguage } from '../locales/translate';
import { createAndroidAssetLinks, createAppleAssociation } from './appLinkFiles';
import { ERROR_PAGE, NOT_FOUND_PAGE } from './errorPages';
import { createHomePage, createJoinPage, createSignInPage } from './landingPages';
import { createPrivacyPage } from './privacyPage';
import { sendPage } from './sendPage';

/** The files that `assets/pages/font.css` names. */
const FONT_FILES_BY_PATH = {
  '/fonts/lexend-400.ttf': '@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf',
  '/fonts/lexend-600.ttf': '@expo-google-fonts/lexend/600SemiBold/Lexend_600SemiBold.ttf',
};

/** Returns the browser's first language, or English when there is no translation for it. */
function getLanguage(request: Request): string {
  const [languageTag = 'en'] = request.acceptsLanguages();
  return resolveLanguage(matchLanguage(languageTag));
}

export function createPagesRouter({ settings }: Context): Router {
  const router = Router()
    .get('/', (request, response) => sendPage(response, createHomePage(settings, getLanguage(request))))
    .get(LINK_PATHS.signIn, (request, response) =>
      sendPage(response, createSignInPage(settings, getLanguage(request))),
    )
    .get(`${LINK_PATHS.join}/:code`, (request, response) => {
      const code = normaliseCode(request.params.code);
      sendPage(
        response,
        isSiteCode(code) ? createJoinPage(settings, getLanguage(request), code) : NOT_FOUND_PAGE,
      );
    })
    .get(LINK_PATHS.privacy, (_request, response) => sendPage(response, createPrivacyPage(settings)))
    .get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json(createAppleAssociation(settings));
    })
    .get('/.well-known/assetlinks.json', (_request, response) => {
      response.json(createAndroidAssetLinks(settings));
    });

  for (const [path, specifier] of Object.entries(FONT_FILES_BY_PATH)) {
    router.get(path, (_request, response) => {
      response.sendFile(getPackageFilePath(specifier), { maxAge: '30d', dotfiles: 'allow' });
    });
  }
  return router.use((_request, response) => sendPage(response, NOT_FOUND_PAGE));
}

/** Replaces Express's own handler, which would log the message, and with it the token of a malformed link. */
export const sendErrorPage: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error);
  if (error instanceof URIError) return sendPage(response, NOT_FOUND_PAGE);
  logError('web', error);
  sendPage(response, ERROR_PAGE);
};
