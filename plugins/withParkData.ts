import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/** Relative to ios/. It appears in the app bundle as the directory "park". */
const PARK_DATA_PATH = '../generated/park';

/** Also guards a build started from Xcode, and one made after `npm run dev` has replaced the data with the sample. */
const REFUSE_SAMPLE_SCRIPT =
  `grep -Eq 'isSample.: ?false' "$SRCROOT/${PARK_DATA_PATH}/manifest.json" || ` +
  `{ echo 'error: The park data is missing or is the sample. Run npm run data:download, then npm run ios.'; exit 1; }`;

/** Adds the park data as a folder reference, so that Xcode copies it with its subdirectories. */
const withParkData: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    if (project.hasFile(PARK_DATA_PATH)) return modConfig;

    const groupName = IOSConfig.XcodeUtils.getProjectName(modConfig.modRequest.projectRoot);
    IOSConfig.XcodeUtils.addResourceFileToGroup({ project, groupName, filepath: PARK_DATA_PATH, isBuildFile: true });

    const fileReference = project.hasFile(PARK_DATA_PATH);
    fileReference.lastKnownFileType = 'folder';
    // It would be written as the text "undefined", and take precedence over lastKnownFileType.
    delete fileReference.explicitFileType;

    project.addBuildPhase([], 'PBXShellScriptBuildPhase', 'Refuse sample park data', project.getFirstTarget().uuid, {
      shellPath: '/bin/sh',
      shellScript: REFUSE_SAMPLE_SCRIPT,
    });

    return modConfig;
  });

export default withParkData;
