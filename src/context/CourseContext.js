import { createContext, useContext } from 'react';

export const CourseContext = createContext(null);

/** The course whose tabs are showing. */
export const useOpenCourse = () => useContext(CourseContext);
