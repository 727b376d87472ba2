export { RunScreen as default } from '@/features/runs/run-screen';
