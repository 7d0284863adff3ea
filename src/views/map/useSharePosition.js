export const useSharePosition = () => ({sharePosition: () => {}, sharingDialogs: null});
