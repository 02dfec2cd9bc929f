export const aProject = (fields = {}) => ({ name: 'North courtyard', address: '', origin: null, ...fields });

export const aBuilding = (fields) => ({
  name: 'Main hall',
  kind: 'yang',
  facing: null,
  notes: '',
  completedOn: null,
  pin: null,
  ...fields,
});
