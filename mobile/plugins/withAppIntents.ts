import path from 'node:path';

import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';

const SOURCE_FILES = ['DayringShortcuts.swift', 'DiaryIntents.swift', 'IntentDiary.swift'];
const STRINGS_FILES = [
  'en.lproj/AppShortcuts.strings',
  'ru.lproj/AppShortcuts.strings',
  'ru.lproj/Localizable.strings',
];

/** Links targets/intents into the app's own target, since Xcode extracts App Shortcuts only from there. */
const withAppIntents: ConfigPlugin = (config) =>
  withXcodeProject(config, (xcodeConfig) => {
    const { addBuildSourceFileToGroup, addResourceFileToGroup, ensureGroupRecursively } =
      IOSConfig.XcodeUtils;
    const project = xcodeConfig.modResults;
    project.addKnownRegion('ru');

    for (const fileName of [...SOURCE_FILES, ...STRINGS_FILES]) {
      const groupName = path.posix.dirname(`Intents/${fileName}`);
      const file = { project, groupName, filepath: `../targets/intents/${fileName}` };
      ensureGroupRecursively(project, groupName);
      if (SOURCE_FILES.includes(fileName)) addBuildSourceFileToGroup(file);
      else addResourceFileToGroup({ ...file, isBuildFile: true });
    }
    return xcodeConfig;
  });

export default withAppIntents;
