import { DocumentDetailScreen } from '@/screens/shared/DocumentDetailScreen';
import { DocumentsScreen } from '@/screens/shared/DocumentsScreen';
import { DocumentUploadScreen } from '@/screens/team/DocumentUploadScreen';

export const documentScreens = {
  Documents: DocumentsScreen,
  DocumentDetail: DocumentDetailScreen,
  DocumentUpload: DocumentUploadScreen,
};
