import { idSchema } from '@bendline/core/schemas/common';
import { useLocalSearchParams } from 'expo-router';
import { NotFoundScreen } from '../../app-shell/NotFoundScreen';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { CommentThread } from '../comments/CommentThread';
import { PostContent } from './PostContent';
import { PostMenu } from './PostMenu';
import { PostPlaceholder } from './PostPlaceholder';
import { usePost } from './use-post';

function PostDetail({ postId, opensAtComments }: { postId: string; opensAtComments: boolean }) {
  const query = usePost(postId);
  const post = query.data;

  return (
    <Screen>
      <Header title="Post">{post && <PostMenu post={post} />}</Header>
      {post ? (
        <CommentThread
          post={post}
          header={<PostContent post={post} />}
          opensAtComments={opensAtComments}
          onRefresh={query.refetch}
        />
      ) : (
        <PostPlaceholder postId={postId} query={query} />
      )}
    </Screen>
  );
}

export function PostScreen() {
  const { id, section } = useLocalSearchParams<{ id: string; section?: 'comments' }>();
  const postId = idSchema.safeParse(id).data;
  if (postId === undefined) return <NotFoundScreen />;
  return <PostDetail key={postId} postId={postId} opensAtComments={section === 'comments'} />;
}
