// Raises AsyncStorage's 6 MB cap on Android, which a busy educator would fill within a year.
const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' };

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [...gradle.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY];
    return gradle;
  });
