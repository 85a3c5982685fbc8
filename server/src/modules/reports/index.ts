export { eraseReporter, eraseReportsAbout } from './erase.ts';
export { selectReports } from './list.ts';
export { reportsModule } from './routes.ts';
