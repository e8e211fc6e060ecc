export interface FileContentProps {
  uri: string;
  title: string;
  onLoad: () => void;
  onError: () => void;
}
