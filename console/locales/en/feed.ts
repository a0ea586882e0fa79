export const feed = {
  title: 'Live feed',
  description:
    'A system that has live data can send transactions over HTTPS, in place of the daily file.',
  address: 'Address',
  key: 'Key',
  noKey: 'There is no key, so the feed accepts nothing.',
  activeKey: 'The key ending in {{keySuffix}} has been active since {{time}}.',
  shownOnce: 'Copy the key now. It will not be shown again.',
  issue: 'Issue a key',
  issueHint:
    'Whoever has the key can load transactions into this network. Any earlier key stops working.',
  revoke: 'Revoke the key',
  revokeHint: 'The feed accepts nothing until a new key is issued.',
};
