export const provisioning = {} as const;
