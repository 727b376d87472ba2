// Fails when a native build would ask for a permission that the app does not use. Needs neither platform's SDK.
const { execFileSync } = require('node:child_process');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const USED_PERMISSIONS = new Set([
  // Sync, and its retry on reconnect
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  // Haptics
  'android.permission.VIBRATE',
  // Reminders and rest alerts: on time, after a restart, and as heads-up notifications on Xiaomi phones
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.WAKE_LOCK',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  // Recipe photos
  'NSPhotoLibraryUsageDescription',
  // Finding Metro. expo-dev-launcher removes the key from release builds.
  'NSLocalNetworkUsageDescription',
]);

// Gradle downloads androidx.biometric (for expo-secure-store) at build time, so its manifest cannot be read here.
const MAVEN_PERMISSIONS = ['android.permission.USE_BIOMETRIC', 'android.permission.USE_FINGERPRINT'];

function runCommand(command, ...args) {
  return execFileSync(command, args, { encoding: 'utf8' });
}

function runAutolinking(command) {
  return JSON.parse(runCommand('npx', 'expo-modules-autolinking', command, '--platform', 'android', '--json'));
}

function listLibraryDirectories() {
  const expoProjects = runAutolinking('resolve').modules.flatMap(({ projects }) => projects ?? []);
  const otherProjects = Object.values(runAutolinking('react-native-config').dependencies).flatMap(
    ({ platforms }) => platforms.android ?? []
  );
  return [...expoProjects, ...otherProjects].map(({ sourceDir }) => sourceDir);
}

function readManifest(filePath) {
  return filePath.endsWith('.aar')
    ? runCommand('unzip', '-p', filePath, 'AndroidManifest.xml')
    : readFileSync(filePath, 'utf8');
}

/** Lists what Gradle merges in from the libraries' source manifests and from their prebuilt archives. */
function listLibraryPermissions() {
  const manifestPaths = listLibraryDirectories()
    .flatMap((directory) => readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)))
    .filter((filePath) => filePath.endsWith('src/main/AndroidManifest.xml') || filePath.endsWith('.aar'));

  return manifestPaths.flatMap((filePath) => {
    const matches = readManifest(filePath).matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g);
    return [...matches].map(([, name]) => ({ name, source: path.relative('.', filePath) }));
  });
}

function listAndroidPermissions(manifest) {
  const entries = manifest['uses-permission'].map((element) => element.$);
  const blockedNames = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  return [
    ...entries.map((entry) => ({ name: entry['android:name'], source: 'AndroidManifest.xml' })),
    ...MAVEN_PERMISSIONS.map((name) => ({ name, source: 'androidx.biometric' })),
    ...listLibraryPermissions(),
  ].filter(({ name }) => !blockedNames.includes(name));
}

function listIosPermissions(infoPlist) {
  return Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .map((name) => ({ name, source: 'Info.plist' }));
}

const config = JSON.parse(runCommand('scripts/expo', 'config', '--type', 'introspect', '--json'));
const { android, ios } = config._internal.modResults;
const permissions = [...listAndroidPermissions(android.manifest.manifest), ...listIosPermissions(ios.infoPlist)];

for (const { name, source } of permissions.filter((permission) => !USED_PERMISSIONS.has(permission.name))) {
  console.error(`${source} asks for ${name}. Block it in app.config.ts, or add it to USED_PERMISSIONS.`);
  process.exitCode = 1;
}
