// No client can read these collections.

export interface Contact {
  channel: 'email' | 'sms';
  /** An e-mail address, or the 9 national digits of a phone number. */
  address: string;
}

/** Its id derives from the network and the login. */
export interface Account {
  id: string;
  networkId: string;
  userId: string;
  credentialUid: string;
  credentialEmail: string;
  contact: Contact;
  passwordTemporary: boolean;
  /** Identifies the member's last password change, so that it can be repeated. */
  passwordChangeHash?: string;
}

/** Shares its id with the Account, whether or not that account exists. */
export interface SignInAttempts {
  id: string;
  attemptCount: number;
  lockedUntil: Date | null;
  expiresAt: Date;
}

/** An unused code. Using it deletes the document. */
export interface Challenge {
  id: string;
  accountId: string;
  userId: string;
  codeHash: string;
  sentAt: Date;
  /** When the code stops counting against the sending limit. */
  expiresAt: Date;
}

/** Shares its id with the AuthorisedDevice. */
export interface DeviceSecret {
  id: string;
  /** Null until an authorised device is first used. */
  secretHash: string | null;
  requestedSecretHash: string | null;
}

export interface SignInCollections {
  accounts: Account;
  signInAttempts: SignInAttempts;
  challenges: Challenge;
  deviceSecrets: DeviceSecret;
}
