// The route table.

export const PLACES = {
  disclaimer: 'Disclaimer',
  live: 'Live',
  postRosc: 'PostRosc',
  tabs: 'Tabs',
  run: 'Run',
  sessions: 'Sessions',
  settings: 'Settings',
  history: 'History',
  scorecard: 'Scorecard',
};
