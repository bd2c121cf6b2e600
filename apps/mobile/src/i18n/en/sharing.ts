export const sharing = { requests: { title: 'Sharing requests' } } as const;
