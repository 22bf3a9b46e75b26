export interface EmergencyContact {
  id: string;
  label: string;
  number: string;
  note: string;
}

/** A wrong number is worse than none: add one only with sources that agree on it. */
export const EMERGENCY_CONTACTS: readonly EmergencyContact[] = [
  { id: 'police', label: 'Police', number: '100', note: '' },
  { id: 'ambulance', label: 'Ambulance', number: '102', note: 'By road only' },
  { id: 'tourist-police', label: 'Tourist police', number: '1144', note: '' },
  { id: 'ciwec-kathmandu', label: 'CIWEC Hospital, Kathmandu', number: '+977-1-4524111', note: '' },
  {
    id: 'tourist-police-office',
    label: 'Tourist police head office',
    number: '+977-9851289445',
    note: 'Mobile, not confirmed',
  },
  {
    id: 'ciwec-pokhara',
    label: 'CIWEC Hospital, Pokhara',
    number: '+977-61-453082',
    note: 'Not confirmed',
  },
  {
    id: 'hra',
    label: 'Himalayan Rescue Association, Kathmandu',
    number: '+977-1-4540292',
    note: 'Office, not confirmed',
  },
];

export function diallingUrl(number: string): string {
  return `tel:${number.replace(/-/g, '')}`;
}
