/** Returns, by name, the .well-known files that let the phone apps use the portal's passkeys. */
export function buildAssociationFiles({
  APPLICATION_ID,
  APPLE_TEAM_ID,
  ANDROID_CERT_FINGERPRINTS,
}) {
  return {
    'apple-app-site-association': {
      webcredentials: { apps: [`${APPLE_TEAM_ID}.${APPLICATION_ID}`] },
    },
    'assetlinks.json': [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: APPLICATION_ID,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS.split(',').map((fingerprint) =>
            fingerprint.trim().toUpperCase(),
          ),
        },
      },
    ],
  };
}
