const { expo } = require('../../apps/mobile/app.json');

function rebaseAssetPath(_key, value) {
  const isAssetPath = typeof value === 'string' && value.startsWith('./assets/');
  return isAssetPath ? `../../apps/mobile/${value.slice('./'.length)}` : value;
}

const config = JSON.parse(JSON.stringify(expo), rebaseAssetPath);

// Its own identifiers let it stay installed beside the released app.
module.exports = {
  ...config,
  name: `${config.name} Dev`,
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
};
