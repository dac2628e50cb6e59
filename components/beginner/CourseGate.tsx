import { Fragment, type ComponentType, type ReactElement, type ReactNode } from "react";

import type { BeginnerContent } from "../../domain/beginner/kana";
import { useBeginnerCourse } from "../../hooks/useBeginnerCourse";
import { ContentGate } from "../status/ContentGate";
import { QueryStatus } from "../status/QueryStatus";

type CourseGateProps = {
  /** Wraps the loading, error and offline states. */
  Frame?: ComponentType<{ children: ReactNode }>;
  children: (content: BeginnerContent) => ReactNode;
};

/** Renders `children` once the beginner pack is downloaded and read. */
export function CourseGate({ Frame = Fragment, children }: CourseGateProps): ReactElement {
  const course = useBeginnerCourse();
  return (
    <ContentGate packIds={["forest:beginner"]} Frame={Frame}>
      {course.data?.units.length ? (
        children(course.data)
      ) : (
        <Frame>
          <QueryStatus query={course} />
        </Frame>
      )}
    </ContentGate>
  );
}
