import type {
  CommentInput,
  CommentView,
  OwnImports,
  PostingStatus,
  ReportInput,
  Restriction,
} from '@visa-timeline/core/api/comments';
import type { Page } from '@visa-timeline/core/api/page';

export interface CommentService {
  /** Newest first. */
  listComments: (caseId: string, cursor?: string) => Promise<Page<CommentView>>;
  postComment: (caseId: string, input: CommentInput) => Promise<CommentView>;
  deleteComment: (caseId: string, commentId: string) => Promise<void>;
  getPostingStatus: () => Promise<PostingStatus>;
  acceptRules: () => Promise<void>;
  reportContent: (input: ReportInput) => Promise<void>;
  listBlocks: () => Promise<Page<Restriction>>;
  blockAuthor: (commentId: string) => Promise<void>;
  deleteBlock: (blockId: string) => Promise<void>;
  getOwnImports: () => Promise<OwnImports>;
  claimImport: (caseId: string) => Promise<void>;
}
