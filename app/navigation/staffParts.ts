export * from '../classics/StaffBooksScreen';
export * from '../community/staff/screens';
export * from '../membership/staff/screens';
export * from '../shop/staff/screens';
export * from '../staff/screens';
export * from '../support/staff/screens';
