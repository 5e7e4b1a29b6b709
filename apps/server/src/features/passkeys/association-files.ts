import type { FastifyInstance } from 'fastify';
import type { ServerSettings } from '../../infrastructure/server-dependencies';
import { INVITE_PAGE_PATH } from '../invites/invite-page';

function createAppleAssociation({ iosAppIds }: ServerSettings): object {
  return {
    webcredentials: { apps: iosAppIds },
    applinks: { details: [{ appIDs: iosAppIds, components: [{ '/': INVITE_PAGE_PATH }] }] },
  };
}

function createAndroidAssetLinks(settings: ServerSettings): object[] {
  if (!settings.androidPackageName) return [];
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: settings.androidPackageName,
        sha256_cert_fingerprints: settings.androidCertificateFingerprints,
      },
    },
  ];
}

/** iOS and Android fetch these files before they let the app use the domain's passkeys and links. */
export function registerAssociationFiles(app: FastifyInstance, settings: ServerSettings): void {
  const routeOptions = { schema: { hide: true } };
  app.get('/.well-known/apple-app-site-association', routeOptions, () =>
    createAppleAssociation(settings),
  );
  app.get('/.well-known/assetlinks.json', routeOptions, () => createAndroidAssetLinks(settings));
}
