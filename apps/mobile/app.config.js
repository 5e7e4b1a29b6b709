/** Adds the settings that depend on the API's domain to app.json: passkeys and invite links. */
module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) return config;

  const { hostname } = new URL(apiUrl);
  const inviteLinkFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: '/join' }],
  };
  return {
    ...config,
    ios: {
      ...config.ios,
      associatedDomains: [`applinks:${hostname}`, `webcredentials:${hostname}`],
    },
    android: { ...config.android, intentFilters: [inviteLinkFilter] },
  };
};
