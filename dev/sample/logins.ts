// Every person, number and figure in this directory is made up.
import type { Role } from '../../domain/scope';

export const SAMPLE_PASSWORD = 'guinze-dev';
/** The browser's device when the address names none. Every test login may use it. */
export const SHARED_DEVICE_ID = 'DE00-0000-0001';

export interface SampleAffiliation {
  operatorName: 'Orange Money' | 'MTN MoMo';
  simNumbers: string[];
}

export interface SampleMember {
  login: string;
  name: string;
  role: Role;
  /** Where codes go: a phone number, or an e-mail address. */
  address: string;
  branch?: string;
  pointOfSale?: string;
  affiliations?: SampleAffiliation[];
}

export interface SampleWorkspace {
  code: string;
  name: string;
  fieldEnabled: boolean;
  members: SampleMember[];
}

const MADINA = 'Agence de Madina';
const RATOMA = 'Agence de Ratoma';

export const MAIN_WORKSPACE: SampleWorkspace = {
  code: 'kaloum',
  name: 'Réseau Kaloum',
  fieldEnabled: true,
  members: [
    {
      login: 'mariama',
      name: 'Mariama Diallo',
      role: 'agent',
      address: 'mariama@kaloum.test',
      branch: MADINA,
      pointOfSale: 'Madina Marché',
      affiliations: [
        {
          operatorName: 'Orange Money',
          simNumbers: ['620004512', '620008803'],
        },
        { operatorName: 'MTN MoMo', simNumbers: ['660000731'] },
      ],
    },
    {
      login: 'alpha',
      name: 'Alpha Camara',
      role: 'branchManager',
      address: 'alpha@kaloum.test',
      branch: MADINA,
    },
    {
      login: 'hawa',
      name: 'Hawa Bangoura',
      role: 'networkAdmin',
      address: 'hawa@kaloum.test',
    },
    {
      login: 'lansana',
      name: 'Lansana Soumah',
      role: 'agent',
      address: '620001102',
      branch: MADINA,
      pointOfSale: 'Bonfi Port',
      affiliations: [
        { operatorName: 'Orange Money', simNumbers: ['620000002'] },
      ],
    },
    {
      login: 'fanta',
      name: 'Fanta Keïta',
      role: 'agent',
      address: '620001103',
      branch: MADINA,
      pointOfSale: 'Matam Lido',
      affiliations: [
        { operatorName: 'Orange Money', simNumbers: ['620000003'] },
      ],
    },
    {
      login: 'sekou',
      name: 'Sékou Condé',
      role: 'branchManager',
      address: 'sekou@kaloum.test',
      branch: RATOMA,
    },
    {
      login: 'ousmane',
      name: 'Ousmane Ɓaari',
      role: 'agent',
      address: '660001104',
      branch: RATOMA,
      pointOfSale: 'Kipé Centre',
      affiliations: [{ operatorName: 'MTN MoMo', simNumbers: ['660000001'] }],
    },
    {
      login: 'aissatou',
      name: 'Aïssatou Sylla',
      role: 'agent',
      address: '620001105',
      branch: RATOMA,
      pointOfSale: 'Taouyah',
      affiliations: [
        { operatorName: 'Orange Money', simNumbers: ['620006247'] },
      ],
    },
    {
      login: 'cece',
      name: 'Cécé Loua',
      role: 'agent',
      address: '620001106',
      branch: RATOMA,
      pointOfSale: 'Cosa Rond-Point',
      affiliations: [
        { operatorName: 'Orange Money', simNumbers: ['620009158'] },
      ],
    },
  ],
};

export const EMPTY_WORKSPACE: SampleWorkspace = {
  code: 'nimba',
  name: 'Réseau Nimba',
  fieldEnabled: false,
  members: [
    {
      login: 'odile',
      name: 'Odile Haba',
      role: 'networkAdmin',
      address: 'odile@nimba.test',
    },
  ],
};
