/** The two files by which Android and iOS learn that our screens' addresses may open the phone app. */
import { APP_PATH } from '@vendor-wallet/contract';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings.ts';
import { pageRoute } from './page.ts';

export function servePhoneLinks(fastify: FastifyInstance, { phoneApps }: Settings): void {
  const { androidId, androidFingerprints, appleId } = phoneApps;
  if (androidId) {
    // On Android it is the app's manifest that names the paths.
    fastify.get('/.well-known/assetlinks.json', pageRoute(), async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidId,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ]);
  }
  if (appleId) {
    const components = [{ '/': APP_PATH }, { '/': `${APP_PATH}/*` }];
    fastify.get('/.well-known/apple-app-site-association', pageRoute(), async () => ({
      applinks: { details: [{ appIDs: [appleId], components }] },
    }));
  }
}
