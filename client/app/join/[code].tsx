export { InviteRedirect as default } from '../../src/features/packs/components/InviteRedirect';
